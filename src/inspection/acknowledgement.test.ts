import { OUTCOMES, requiresSignature, statementSchema, type StatementInput } from './acknowledgement';

function listErrors(fields: Partial<StatementInput>): string[] {
  const result = statementSchema.safeParse({ name: 'Sam', role: 'tenant', outcome: 'agrees', remarks: '', ...fields });
  return result.error?.issues.map((issue) => issue.message) ?? [];
}

it('requires remarks for an agreement with remarks', () => {
  expect(listErrors({ outcome: 'agrees_with_remarks', remarks: ' ' })).toEqual([
    'acknowledgement.form.remarksRequired',
  ]);
});

it('refuses remarks on a plain agreement', () => {
  expect(listErrors({ remarks: 'The oven is dirty.' })).toEqual(['acknowledgement.form.remarksUnexpected']);
});

it.each(['', 'Did not come.'])('accepts an absence with remarks=%p', (remarks) => {
  expect(listErrors({ outcome: 'absent', remarks })).toEqual([]);
});

it('requires a signature only from a party who agrees', () => {
  expect(OUTCOMES.filter(requiresSignature)).toEqual(['agrees', 'agrees_with_remarks']);
});
