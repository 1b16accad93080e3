import { useState } from 'react';
import { useToday } from '../../contexts/ClockContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { getDefaultImportRange, narrowImportRange } from '../../domain/import/importDefaults.js';
import { useSingleFlight } from '../../hooks/useSingleFlight.js';
import { MAX_FILE_BYTES } from '../../serialization/calendarImport/calendarLimits.js';
import { parseCalendarEvents } from '../../serialization/calendarImport/parseCalendarEvents.js';

/**
 * Returns `{ state, chooseFile }`. `state.status` is "idle", "reading" (with `fileName`), "refused"
 * (also with `refusalCode`) or "ready" (with `file`, which is `{ name, text, range, calendar }`).
 * `state.fileId` differs for every pick. The name is null where Android does not provide one.
 */
export function useCalendarFile() {
  const { pickFile, createId } = useServices();
  const today = useToday();
  const [state, setState] = useState({ status: 'idle' });

  const chooseFile = useSingleFlight(async () => {
    try {
      const pickedFile = await pickFile();
      if (!pickedFile) return;
      setState({ status: 'reading', fileName: pickedFile.name });
      const result = await readCalendarFile(pickedFile, getDefaultImportRange(today));
      setState({ ...result, fileId: createId() });
    } catch {
      setState({ status: 'refused', refusalCode: 'unreadableFile' });
    }
  });

  return { state, chooseFile };
}

export function getRefusalCode(calendar) {
  return calendar.errors.find((error) => error.isRefusal)?.code;
}

async function readCalendarFile({ name, size, readText }, range) {
  const createRefusal = (refusalCode) => ({ status: 'refused', fileName: name, refusalCode });
  if (size > MAX_FILE_BYTES) return createRefusal('fileTooLarge');

  const text = await readText();
  const calendar = parseCalendarEvents(text, range);
  const refusalCode = getRefusalCode(calendar);
  // A shorter range resolves "tooManyEvents", so the form shows that one beside its dates.
  if (refusalCode && refusalCode !== 'tooManyEvents') return createRefusal(refusalCode);
  return {
    status: 'ready',
    file: { name, text, range: narrowImportRange(range, calendar), calendar },
  };
}
