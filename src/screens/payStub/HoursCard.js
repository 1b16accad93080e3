import { useState } from 'react';
import { Card } from '../../components/Card.js';
import { FieldRow } from '../../components/form/FieldRow.js';
import { TextField } from '../../components/form/TextField.js';
import { LinkButton } from '../../components/LinkButton.js';
import { STUB_HOUR_KINDS } from '../../domain/pay/payStubs.js';
import { splitIntoChunks } from '../../domain/records.js';
import { formatHours } from '../../i18n/formatNumbers.js';
import { payStubStrings } from '../../i18n/payStubStrings.js';

const COMMON_KINDS = ['regular', 'overtime'];

/** Shows a field for each kind of hours in use, and for the others on request. */
export function HoursCard({ earnings, savedStub }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const hourKinds = STUB_HOUR_KINDS.filter(
    ({ kind, hoursField, minutesField }) =>
      isExpanded ||
      COMMON_KINDS.includes(kind) ||
      earnings[minutesField] > 0 ||
      savedStub?.[hoursField],
  );

  return (
    <Card title={payStubStrings.hoursTitle} detail={payStubStrings.optional}>
      {splitIntoChunks(hourKinds, 2).map((pair) => (
        <FieldRow key={pair[0].kind}>
          {pair.map(({ kind, hoursField, minutesField }) => (
            <TextField
              key={kind}
              name={hoursField}
              label={payStubStrings.hourLabels[kind]}
              suffix={payStubStrings.hoursUnit}
              hint={payStubStrings.logged(formatHours(earnings[minutesField]))}
              inputMode="decimal"
            />
          ))}
        </FieldRow>
      ))}
      {hourKinds.length < STUB_HOUR_KINDS.length && (
        <LinkButton
          icon="plus"
          label={payStubStrings.moreHours}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
