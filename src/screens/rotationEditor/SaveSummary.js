import { Hint } from '../../components/Hint.js';
import { MAX_FONT_SCALE } from '../../constants/tokens.js';
import { useNow, useToday } from '../../contexts/ClockContext.js';
import { getEffectiveDate } from '../../domain/rotations/rotationHistory.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { rotationStrings } from '../../i18n/rotationStrings.js';

/**
 * Says what saving `draft` does to past shifts. `preservedRotation` is the saved rotation when its
 * history stays, and null otherwise.
 */
export function SaveSummary({ draft, preservedRotation, isRewrite }) {
  const now = useNow();
  const today = useToday();
  const { formatShortDate } = useFormatters();

  if (preservedRotation) {
    const effectiveDate = getEffectiveDate(preservedRotation, draft, now);
    return (
      <SummaryText>
        {draft.anchor > effectiveDate
          ? rotationStrings.pausedUntil(formatShortDate(draft.anchor))
          : rotationStrings.appliesFrom(formatShortDate(effectiveDate))}
      </SummaryText>
    );
  }
  if (isRewrite) return <SummaryText color="overtime">{rotationStrings.appliesToPast}</SummaryText>;
  return draft.anchor < today && <SummaryText>{rotationStrings.startsInPast}</SummaryText>;
}

function SummaryText(props) {
  return (
    <Hint
      isCentered
      accessibilityLiveRegion="polite"
      maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
      {...props}
    />
  );
}
