import {
  formatDateInput,
  formatPhoneInput,
  formatTaxIdInput,
  parseDateInput,
} from '../../../../src/view/elements/form/fieldInput';

function typeText(text, formatText) {
  return [...text].reduce((value, character) => formatText(value + character), '');
}

describe.each([
  [formatTaxIdInput, '52998224725', '529.982.247-25'],
  [formatTaxIdInput, '11.222.333/0001-81', '11.222.333/0001-81'],
  [formatTaxIdInput, '12abc34501de35', '12.ABC.345/01DE-35'],
  [formatPhoneInput, '48991230001', '(48) 99123-0001'],
  [formatPhoneInput, '+55 48 99123-0001', '(48) 99123-0001'],
  [formatPhoneInput, '5548991230001', '(48) 99123-0001'],
  [formatPhoneInput, '048 99123-0001', '(48) 99123-0001'],
  [formatPhoneInput, '55991230001', '(55) 99123-0001'],
])('%p with "%s"', (formatText, text, expectedText) => {
  it('formats it when pasted', () => {
    expect(formatText(text)).toBe(expectedText);
  });

  it('formats it when typed', () => {
    expect(typeText(text, formatText)).toBe(expectedText);
  });
});

it.each([
  ['14031991', 'pt', '1991-03-14'],
  ['03141991', 'en', '1991-03-14'],
  ['4/3/1991', 'pt', '1991-03-04'],
  [' 1991-03-14 ', 'pt', '1991-03-14'],
  ['1403', 'pt', '14/03'],
])('reads the date "%s" in %s as "%s"', (text, language, expectedValue) => {
  expect(parseDateInput(text, '', language)).toBe(expectedValue);
});

it.each([
  ['pt', '14/03/1991'],
  ['en', '03/14/1991'],
])('shows a date in the order of %s', (language, expectedText) => {
  expect(formatDateInput('1991-03-14', language)).toBe(expectedText);
});
