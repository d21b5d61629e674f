const BANNER_ID = 'system-banner';
const BANNER_DURATION_MS = 30_000;

/** Shows what the operating system would draw outside the app. A new banner replaces the last. */
export function showSystemBanner(text: string, onPress?: () => void): HTMLElement {
  document.getElementById(BANNER_ID)?.remove();
  const banner = document.createElement('button');
  banner.id = BANNER_ID;
  banner.textContent = text;
  banner.onclick = () => {
    banner.remove();
    onPress?.();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  return banner;
}
