import { Eta } from 'eta';

/** A button that posts `values` and `inputs` to `/control` + `path`. */
export interface ControlForm {
  label: string;
  path: string;
  values?: Record<string, string>;
  inputs?: { name: string; label: string; defaultValue?: string }[];
}

export interface ControlSection {
  title: string;
  description: string;
  forms?: ControlForm[];
  rows?: { label: string; detail: string; forms?: ControlForm[] }[];
}

const templates = new Eta({ views: `${import.meta.dirname}/views` });
const amountFormat = new Intl.NumberFormat('en', { style: 'currency', currency: 'BRL' });

export function formatAmount(amountCents: number): string {
  return amountFormat.format(amountCents / 100);
}

export function renderControlPage(sections: ControlSection[]): string {
  return templates.render('controlPage', { sections });
}
