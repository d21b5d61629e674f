/**
 * Writes assets/illustrations.json from the Fluent Emoji Flat icons listed here and from the SVG
 * files in assets/illustrations/, so that the app bundles only the pictures that it uses.
 */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { icons as emojiSet } from '@iconify-json/fluent-emoji-flat';

const SVG_DIRECTORY = 'assets/illustrations';
const OUTPUT_PATH = 'assets/illustrations.json';

/** Maps an illustration name to its icon name in the Fluent Emoji Flat set. */
const EMOJI_NAMES = {
  moodGreat: 'star-struck',
  moodGood: 'smiling-face-with-smiling-eyes',
  moodOkay: 'neutral-face',
  moodSad: 'pensive-face',
  moodUpset: 'persevering-face',

  sprout: 'seedling',
  tree: 'deciduous-tree',

  honesty: 'balance-scale',
  kindness: 'sparkling-heart',
  respect: 'handshake',
  diligence: 'honeybee',
  generosity: 'wrapped-gift',
  patience: 'hourglass-not-done',

  goldMedal: '1st-place-medal',
  silverMedal: '2nd-place-medal',
  bronzeMedal: '3rd-place-medal',

  backpack: 'backpack',
  bell: 'bell',
  books: 'books',
  checkMark: 'check-mark-button',
  clipboard: 'clipboard',
  compass: 'compass',
  crescent: 'crescent-moon',
  crown: 'crown',
  document: 'page-facing-up',
  fire: 'fire',
  gem: 'gem-stone',
  headphones: 'headphone',
  house: 'house-with-garden',
  hundred: 'hundred-points',
  key: 'key',
  lock: 'locked',
  mailbox: 'open-mailbox-with-raised-flag',
  megaphone: 'megaphone',
  microphone: 'studio-microphone',
  offline: 'satellite-antenna',
  openBook: 'open-book',
  party: 'party-popper',
  rocket: 'rocket',
  school: 'school',
  search: 'magnifying-glass-tilted-left',
  sparkles: 'sparkles',
  star: 'glowing-star',
  stopwatch: 'stopwatch',
  sun: 'sun',
  target: 'bullseye',
  tools: 'hammer-and-wrench',
  trophy: 'trophy',
  tulip: 'tulip',
  warning: 'warning',
  wavingHand: 'waving-hand',
};

function buildEmojiSvg(emojiName: string): string {
  const icon = emojiSet.icons[emojiName];
  if (!icon) throw new Error(`Fluent Emoji Flat has no icon named "${emojiName}"`);
  return `<svg viewBox="0 0 32 32">${icon.body}</svg>`;
}

const illustrations: Record<string, string> = {};
for (const [name, emojiName] of Object.entries(EMOJI_NAMES)) {
  illustrations[name] = buildEmojiSvg(emojiName);
}
for (const fileName of readdirSync(SVG_DIRECTORY).sort()) {
  const svg = readFileSync(path.join(SVG_DIRECTORY, fileName), 'utf8');
  illustrations[path.basename(fileName, '.svg')] = svg.trim();
}
writeFileSync(OUTPUT_PATH, `${JSON.stringify(illustrations, null, 2)}\n`);
