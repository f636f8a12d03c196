import { describe, expect, it } from 'vitest';
import { palettes } from './colours';

// https://www.w3.org/TR/WCAG22/#dfn-relative-luminance
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

it('measures contrast as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBe(21);
  expect(contrast('#0D9488', '#FFFFFF')).toBeCloseTo(3.74, 2);
});

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  const tints = Object.keys(palette).filter((name) => name.endsWith('Tint'));
  const tones = tints.map((name) => name.replace('Tint', ''));
  const over = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));
  const below = (least, pairs) =>
    pairs.filter(([ink, ground]) => !(contrast(palette[ink], palette[ground]) >= least));

  it('gives text a contrast of 4.5', () => {
    const pairs = [
      ...over(['text', 'secondary', 'caption', ...tones], ['page', 'card']),
      ...over(['text', 'secondary'], tints),
      ...over(['onAction'], tones),
      ['action', 'actionTile'],
      ...over(['onHero', 'onHeroSoft'], ['heroFrom', 'heroTo', 'stage']),
      ...tones.map((tone) => [tone, `${tone}Tint`]),
    ];
    expect(below(4.5, pairs)).toEqual([]);
  });

  it('gives the edges of controls a contrast of 3', () => {
    expect(below(3, over(['fieldOutline', 'action', 'star'], ['page', 'card']))).toEqual([]);
  });
});
