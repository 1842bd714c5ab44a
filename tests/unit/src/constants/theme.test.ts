import {
  AVATAR_FILLS,
  COLOR_NAME_BY_TONE,
  FILLS,
  getToneColor,
  getToneTint,
  THEMES,
} from '@/constants/theme';

const MIN_CONTRAST_RATIO = 4.5;

const parseChannels = (hexColor) =>
  hexColor.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);

function blendColors(overlayColor, baseColor) {
  const [red, green, blue, alpha] = parseChannels(overlayColor);
  return parseChannels(baseColor).map(
    (base, index) => [red, green, blue][index] * alpha + base * (1 - alpha),
  );
}

function calculateLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(textColor, backgroundChannels) {
  const luminances = [parseChannels(textColor), backgroundChannels].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(THEMES))('the $scheme theme', (theme) => {
  it.each(Object.keys(COLOR_NAME_BY_TONE))('keeps %s text readable on its tint', (tone) => {
    const ratios = [theme.colors.background, theme.colors.surface].map((baseColor) =>
      calculateContrast(
        getToneColor(theme, tone),
        blendColors(getToneTint(theme, tone), baseColor),
      ),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

it.each([FILLS.sos, ...AVATAR_FILLS])('keeps white text readable on %s', (fill) => {
  expect(calculateContrast(FILLS.white, parseChannels(fill))).toBeGreaterThanOrEqual(
    MIN_CONTRAST_RATIO,
  );
});
