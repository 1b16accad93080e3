import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';
import { calculateOvertimeExample } from '../../../domain/pay/overtimeExample.js';
import { termsStrings } from '../../../i18n/termsStrings.js';
import { useDraftTerms } from '../WorkplaceDraftContext.js';
import { OvertimeBasisCard } from './OvertimeBasisCard.js';
import { useTermGroups } from './useTermGroups.js';

/** The differentials and overtime, which the overtime question follows. */
const MAIN_GROUP_COUNT = 3;

/** A row for each group of terms, and the overtime question once there is a differential. */
export function TermsCards({ termsIndex }) {
  const navigation = useNavigation();
  const { terms, updateTerms } = useDraftTerms(termsIndex);
  const groups = useTermGroups();
  const overtimeExample = calculateOvertimeExample(terms);

  function renderRow({ routeName, icon, title, describeTerms }) {
    return (
      <ListRow
        key={routeName}
        icon={icon}
        title={title}
        description={describeTerms(terms)}
        onPress={() => navigation.navigate(routeName, { termsIndex })}
      />
    );
  }

  return (
    <>
      <Card title={termsStrings.pay} isList>
        {groups.slice(0, MAIN_GROUP_COUNT).map(renderRow)}
      </Card>
      {overtimeExample && (
        <OvertimeBasisCard
          example={overtimeExample}
          value={terms.otBasis}
          onChange={(otBasis) => updateTerms({ otBasis })}
        />
      )}
      <Card isList>{groups.slice(MAIN_GROUP_COUNT).map(renderRow)}</Card>
    </>
  );
}
