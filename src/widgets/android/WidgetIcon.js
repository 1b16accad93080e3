import { SvgWidget } from 'react-native-android-widget';

const CLOCK_FACE = '<circle cx="12" cy="12" r="9" fill="none"/>';

// The library reads fonts only from the APK's assets, where the icon font would be a second copy.
const ICON_SHAPES = {
  Day: '<circle cx="12" cy="12" r="3.5"/><path d="M12 2v2M12 20v2M2 12h2M20 12h2M5 5l1.3 1.3M19 19l-1.3-1.3M5 19l1.3-1.3M19 5l-1.3 1.3"/>',
  Night: '<path d="M10 4A8.3 8.3 0 1 0 20 14A8 8 0 0 1 10 4Z"/>',
  Hour12: `${CLOCK_FACE}<path d="M12 7v5h4" fill="none"/>`,
  Hour8: `${CLOCK_FACE}<path d="M12 7v5l-3.5 2" fill="none"/>`,
  OT: '<path d="M13.5 3L6 13h5.5l-1 8L18 11h-5.5Z"/>',
  OnCall: '<path d="M4 4h3.5l1 4L6.5 10Q9 15 14 17.5l2-2l4 1V20A16 16 0 0 1 4 4Z"/>',
  calendar:
    '<rect x="3" y="5" width="18" height="16" rx="3" fill="none"/><path d="M3 10h18M8 3v3M16 3v3"/>',
};

/** `name` is an on-duty shift type or "calendar". */
export function WidgetIcon({ name, size, color }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="${color}" stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">${ICON_SHAPES[name]}</svg>`;
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}
