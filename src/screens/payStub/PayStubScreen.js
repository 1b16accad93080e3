import { useMemo, useState } from 'react';
import { Card } from '../../components/Card.js';
import { DeleteButton } from '../../components/DeleteButton.js';
import { FieldRow } from '../../components/form/FieldRow.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { MoneyField } from '../../components/form/MoneyField.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { Hint } from '../../components/Hint.js';
import { ValueRow } from '../../components/ValueRow.js';
import { useDataActions, useSchedule, useSettings } from '../../contexts/DataContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { deletePayStub, findPayStub, savePayStub } from '../../domain/pay/payStubs.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { usePaycheck } from '../../hooks/usePaycheck.js';
import { payStubStrings } from '../../i18n/payStubStrings.js';
import { ComparisonNotice } from './ComparisonNotice.js';
import { HoursCard } from './HoursCard.js';
import { createPayStubFormSchema, toPayStubFields } from './payStubForm.js';

/** `route.params` is `{ workplaceId, startDate, endDate }`. */
export function PayStubScreen({ route }) {
  const schedule = useSchedule();
  const { currency } = useSettings();
  const { createId } = useServices();
  const { updateSchedule } = useDataActions();
  const { formatCurrency, formatDateRange } = useFormatters();
  const { workplace, period, earnings } = usePaycheck(route.params);
  const [savedStub] = useState(() => findPayStub(schedule, workplace.id, period));
  const schema = useMemo(() => createPayStubFormSchema(currency), [currency]);
  const { form, leaveForm } = useSchemaForm(schema, toPayStubFields(savedStub));

  async function handleSubmit(fields) {
    const payStub = {
      id: savedStub?.id ?? createId(),
      workplaceId: workplace.id,
      ...period,
      ...fields,
    };
    if (await updateSchedule((current) => savePayStub(current, payStub))) leaveForm();
  }

  async function handleRemove() {
    const change = await updateSchedule((current) => deletePayStub(current, savedStub.id), {
      undoMessage: payStubStrings.removed,
    });
    if (change) leaveForm();
  }

  return (
    <FormScreen
      form={form}
      title={payStubStrings.title}
      submitLabel={payStubStrings.save}
      onSubmit={handleSubmit}
    >
      <Card title={workplace.name} detail={formatDateRange(period)}>
        <ValueRow label={payStubStrings.estimate} value={formatCurrency(earnings.grossPay)} />
      </Card>
      <Card title={payStubStrings.amountsTitle}>
        <FieldRow>
          <MoneyField name="grossPay" label={payStubStrings.gross} />
          <MoneyField name="netPay" label={payStubStrings.net} />
        </FieldRow>
        <Hint>{payStubStrings.netHint}</Hint>
        {!earnings.stipendPay.isZero() && <Hint>{payStubStrings.stipendHint}</Hint>}
        <ComparisonNotice schema={schema} earnings={earnings} />
      </Card>
      <HoursCard earnings={earnings} savedStub={savedStub} />
      {savedStub && <DeleteButton label={payStubStrings.remove} onPress={handleRemove} />}
    </FormScreen>
  );
}
