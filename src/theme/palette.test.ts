import { GRADIENT_COLORS, GRADIENT_CONTENT_COLORS, PALETTES } from './palette';

const TONES = ['project', 'obligation', 'monitor', 'leisure', 'success', 'warning', 'danger'];
const SURFACES = ['background', 'card-background'];

const TEXT_PAIRS = [
  ...[...SURFACES, 'control-background', 'selected-background'].flatMap((surface) => [
    ['color', surface],
    ['secondary-color', surface],
  ]),
  ...TONES.flatMap((tone) => [...SURFACES, `${tone}-tint`, 'inverse-color'].map((other) => [tone, other])),
  ['inverse-color', 'color'],
];

const parseChannels = (hexColor) => hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);

/** WCAG 2 relative luminance. */
function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('%s palette', (_, palette) => {
  it.each(TEXT_PAIRS)('has a text contrast of 4.5 between %s and %s', (first, second) => {
    expect(getContrastRatio(parseChannels(palette[first]), parseChannels(palette[second]))).toBeGreaterThanOrEqual(4.5);
  });

  it.each(SURFACES)('has an outline contrast of 3 on %s', (surface) => {
    expect(
      getContrastRatio(parseChannels(palette['outline-color']), parseChannels(palette[surface])),
    ).toBeGreaterThanOrEqual(3);
  });
});

describe.each(GRADIENT_COLORS)('gradient stop %s', (stopColor) => {
  it('has a caption contrast of 4.5', () => {
    expect(
      getContrastRatio(parseChannels(GRADIENT_CONTENT_COLORS['secondary-color']), parseChannels(stopColor)),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it('has a text contrast of 4.5 under the translucent white tint', () => {
    const alpha = parseChannels(GRADIENT_CONTENT_COLORS['accent-tint'])[3];
    const blended = parseChannels(stopColor).map((value) => alpha + value * (1 - alpha));

    expect(getContrastRatio(parseChannels(GRADIENT_CONTENT_COLORS.color), blended)).toBeGreaterThanOrEqual(4.5);
  });
});
