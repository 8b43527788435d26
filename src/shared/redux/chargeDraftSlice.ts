import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  allowsInstallments,
  resolveCardFunding,
  type CardFunding,
  type SaleMethod,
} from '../../../domain/saleMethods';
import { sessionEnded } from './sessionSlice';

export interface ChargeDraft {
  method: SaleMethod;
  cardFunding: CardFunding | null;
  grossCents: number;
  installments: number;
  feePassThrough: boolean;
  description: string;
  /** For a link. Undefined leaves the default. */
  expiresInDays?: number;
}

const initialState: ChargeDraft = {
  method: 'typed',
  cardFunding: 'credit',
  grossCents: 0,
  installments: 1,
  feePassThrough: false,
  description: '',
};

/** Keeps `cardFunding` and `installments` consistent with `method`. */
function mergeDraft(baseDraft: ChargeDraft, changes: Partial<ChargeDraft>): ChargeDraft {
  const draft = { ...baseDraft, ...changes };
  const cardFunding = resolveCardFunding(draft.method, draft.cardFunding);
  const installments = allowsInstallments(draft.method, cardFunding) ? draft.installments : 1;
  return { ...draft, cardFunding, installments };
}

export const chargeDraftSlice = createSlice({
  name: 'chargeDraft',
  initialState,
  reducers: {
    chargeDraftStarted: (_draft, action: PayloadAction<Partial<ChargeDraft>>) =>
      mergeDraft(initialState, action.payload),
    chargeDraftUpdated: (draft, action: PayloadAction<Partial<ChargeDraft>>) =>
      mergeDraft(draft, action.payload),
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { chargeDraftStarted, chargeDraftUpdated } = chargeDraftSlice.actions;
