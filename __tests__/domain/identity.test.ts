import {
  getBirthOrOpeningDateViolation,
  getLegalNameViolation,
  normalizeName,
} from '../../domain/identity';

it('normalizes accents, apostrophes and spaces in a name', () => {
  expect(normalizeName(' Marina\u00a0 D’A\u0301vila\n')).toBe("Marina D'Ávila");
});

it.each([
  ["Marina D'Ávila", 'CPF', null],
  ['Marina D’A\u0301vila', 'CPF', null],
  ['Ana-Clara e Souza', 'CPF', null],
  ['Marina', 'CPF', 'invalid_person_name'],
  ['Marina -', 'CPF', 'invalid_person_name'],
  ['Marina Souza 2', 'CPF', 'invalid_person_name'],
  ['', 'CPF', 'invalid_person_name'],
  ['Studio 21 Ltda.', 'CNPJ', null],
  ['Silva & Filhos S/A', 'CNPJ', null],
  ['Studio 21', 'CNPJ', 'invalid_company_name'],
])('the name "%s" of a %s has the violation %s', (name, taxType, expectedViolation) => {
  expect(getLegalNameViolation(name, taxType)).toBe(expectedViolation);
});

it.each([
  ['2009-01-08', 'CPF', '2027-01-08', null],
  ['2009-01-09', 'CPF', '2027-01-08', 'underage'],
  ['2008-02-29', 'CPF', '2026-02-28', 'underage'],
  ['2008-02-29', 'CPF', '2026-03-01', null],
  ['1899-12-31', 'CPF', '2027-01-08', 'invalid_date'],
  ['2027-01-08', 'CNPJ', '2027-01-08', null],
  ['2027-01-09', 'CNPJ', '2027-01-08', 'future_date'],
])('the date %s of a %s on %s has the violation %s', (date, taxType, today, expectedViolation) => {
  expect(getBirthOrOpeningDateViolation(date, taxType, today)).toBe(expectedViolation);
});
