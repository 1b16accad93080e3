import { z } from 'zod';
import { allowUnit, createAmountField } from '../../components/form/fieldSchemas.js';
import { Decimal } from '../../domain/money.js';
import { STUB_HOUR_KINDS } from '../../domain/pay/payStubs.js';
import { formatAmountInput } from '../../i18n/formatNumbers.js';
import { payStubStrings } from '../../i18n/payStubStrings.js';

const HOURS_BOUNDS = { min: 0, max: 744 };

function mapHourFields(getValue) {
  return Object.fromEntries(
    STUB_HOUR_KINDS.map(({ hoursField }) => [hoursField, getValue(hoursField)]),
  );
}

export function createPayStubFormSchema(currency) {
  const hoursField = allowUnit(
    /h(ou)?r?s?$/i,
    createAmountField({ emptyValue: null, bounds: HOURS_BOUNDS }),
  );
  return z
    .object({
      grossPay: createAmountField({ currency }),
      netPay: createAmountField({ currency, emptyValue: null }),
      ...mapHourFields(() => hoursField),
    })
    .refine(({ grossPay, netPay }) => netPay === null || new Decimal(netPay).lte(grossPay), {
      path: ['netPay'],
      message: payStubStrings.netTooLarge,
    });
}

/** `payStub` is undefined when the period has none yet. */
export function toPayStubFields(payStub) {
  return {
    grossPay: formatAmountInput(payStub?.grossPay ?? null),
    netPay: formatAmountInput(payStub?.netPay ?? null),
    ...mapHourFields((hoursField) => payStub?.[hoursField] ?? ''),
  };
}
