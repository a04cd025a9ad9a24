import type { FakeSystem } from '../FakeSystem';

const DEFAULT_FONT_SIZE_PX = 16;
const DOWNLOAD_URL_LIFETIME_MS = 60_000;
const TAB_LOCK_NAME = 'simulator';

function observeMediaQuery(query: string, onChange: (isMatch: boolean) => void): void {
  const mediaQuery = matchMedia(query);
  mediaQuery.addEventListener('change', () => onChange(mediaQuery.matches));
  onChange(mediaQuery.matches);
}

/** The browser's colour scheme, motion setting, font size and locale stand in for the phone's. */
export function followBrowserSettings(system: FakeSystem): void {
  // NativeWind on the web reads the `dark` class, not the system setting.
  observeMediaQuery('(prefers-color-scheme: dark)', (isDark) => {
    document.documentElement.classList.toggle('dark', isDark);
    system.state.setState({ colorScheme: isDark ? 'dark' : 'light' });
  });
  observeMediaQuery('(prefers-reduced-motion: reduce)', (isReducedMotionEnabled) =>
    system.state.setState({ isReducedMotionEnabled }),
  );
  system.localeUnits = ['US', 'GB'].includes(new Intl.Locale(navigator.language).region ?? '') ? 'mi' : 'km';

  const remProbe = document.body.appendChild(document.createElement('div'));
  remProbe.style.cssText = 'position: absolute; top: 0; width: 1rem; height: 1px; visibility: hidden';
  new ResizeObserver(() => system.state.setState({ fontScale: remProbe.offsetWidth / DEFAULT_FONT_SIZE_PX })).observe(
    remProbe,
  );
}

export function downloadFile(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS);
}

/** Resolves null if the dialog is dismissed. */
export function chooseFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = input.oncancel = () => resolve(input.files?.item(0) ?? null);
    input.click();
  });
}

/** The browser gives the database file to one tab. In any other this resolves false, and reloads once it is free. */
export function acquireTabLock(): Promise<boolean> {
  return new Promise((resolve) => {
    void navigator.locks.request(TAB_LOCK_NAME, { ifAvailable: true }, (lock) => {
      resolve(lock !== null);
      // A lock is held until the callback's promise settles.
      return lock ? new Promise(() => undefined) : navigator.locks.request(TAB_LOCK_NAME, () => location.reload());
    });
  });
}

export function setFontScale(fontScale: number): void {
  document.documentElement.style.fontSize = `${fontScale * DEFAULT_FONT_SIZE_PX}px`;
}
