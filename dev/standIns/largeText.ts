import { getMaxFontScale, typography, type TextVariant } from '../../src/theme/typography';

const SCALE_BY_FONT_SIZE = new Map(
  Object.entries(typography).map(([variant, { fontSize }]) => [
    `${fontSize}px`,
    getMaxFontScale(variant as TextVariant),
  ]),
);

/**
 * Imitates a phone's largest text setting, which react-native-web lacks: scales each text inside
 * `root` to the limit of its variant. Returns a function that stops scaling new text.
 */
export function startTextScaling(root: HTMLElement): () => void {
  const observer = new MutationObserver(() => scaleText(root));
  observer.observe(root, { childList: true, subtree: true });
  scaleText(root);
  return () => observer.disconnect();
}

function scaleText(root: HTMLElement): void {
  for (const element of root.querySelectorAll<HTMLElement>(
    'div[dir]:not([data-scaled]), h1[dir]:not([data-scaled])',
  )) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    const scale = SCALE_BY_FONT_SIZE.get(fontSize);
    if (!scale || fontFamily.includes('ionicons')) continue;
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.scaled = 'true';
  }
}
