import { randomInt } from 'node:crypto';
import { generatePixPayload } from '@brazilian-utils/brazilian-utils';
import { createBankSlipCode } from '../../src/formats/bankSlipCode';
import type { ChargeRegistration, RegistrationResult } from '../../src/processor/charges';
import type { Simulator } from './Simulator';

export interface SimulatedCharge {
  /** Undefined when the charge was voided before its registration arrived. */
  registration?: ChargeRegistration;
  result: RegistrationResult;
  isVoided: boolean;
}

const SLIP_BANK_CODE = '001';
const SLIP_FREE_FIELD_LENGTH = 25;
const REFUSAL: RegistrationResult = { status: 'refused' };

/** The location of a Pix sale's dynamic code, which ends in its txid. */
function getPixLocation(reference: string): string {
  return `pix.example.com/qr/${reference.replaceAll('-', '')}`;
}

function issueCodes(registration: ChargeRegistration): RegistrationResult {
  const { reference, method, amountCents, dueDate, beneficiary } = registration;
  if (method === 'pix') {
    const pixCode = generatePixPayload({
      url: getPixLocation(reference),
      merchantName: beneficiary.name,
      merchantCity: beneficiary.city,
    });
    return pixCode ? { status: 'registered', pixCode } : REFUSAL;
  }
  if (dueDate) {
    const freeField = Array.from({ length: SLIP_FREE_FIELD_LENGTH }, () => randomInt(10)).join('');
    const slip = createBankSlipCode({ bankCode: SLIP_BANK_CODE, dueDate, amountCents, freeField });
    return { status: 'registered', digitableLine: slip.digitableLine };
  }
  return { status: 'registered' };
}

export function simulateCharges(simulator: Simulator): Map<string, SimulatedCharge> {
  const charges = new Map<string, SimulatedCharge>();

  simulator.addCall('/charges', (registration: ChargeRegistration, fault) => {
    const charge = charges.get(registration.reference) ?? {
      registration,
      result: fault === 'decline' ? REFUSAL : issueCodes(registration),
      isVoided: false,
    };
    charges.set(registration.reference, charge);
    return charge.result;
  });
  simulator.addCall('/charges/void', ({ reference }: { reference: string }) => {
    charges.set(reference, { result: REFUSAL, ...charges.get(reference), isVoided: true });
  });
  return charges;
}
