import {execFileSync} from 'node:child_process';

import {act, render, screen} from '@testing-library/react-native';
import {colorScheme} from 'nativewind';
import {KeyboardAvoidingView, Platform, processColor, StyleSheet, View} from 'react-native';
// NativeWind's compiler and runtime.
import {cssToReactNativeRuntime} from 'react-native-css-interop/css-to-rn';
import {injectData, setupAllComponents} from 'react-native-css-interop/test';

import {listClassNames} from '@/testing/listClassNames';
import {renderApp} from '@/testing/renderApp';

import {darkPalette, lightPalette} from './palettes';
import {TINT_CLASSES} from './tones';

const css = execFileSync(
  'npx',
  ['tailwindcss', '--no-autoprefixer', '--input', 'src/theme/global.css'],
  {
    env: {...process.env, NATIVEWIND_OS: Platform.OS},
    stdio: 'pipe',
    encoding: 'utf8',
  },
);
const stylesheet = cssToReactNativeRuntime(css, {ignorePropertyWarningRegex: ['^--tw-']});

/** False for a class that Tailwind does not know, or that sets anything React Native lacks. */
function hasNativeEffect(className: string) {
  const ruleSet = stylesheet.rules?.[className];
  const declarations = ruleSet?.n?.flatMap(rule => rule.d ?? []) ?? [];
  return declarations.length > 0 && !ruleSet?.warnings?.length;
}

function resolveBackgroundColor(className: string) {
  render(<View testID="view" className={className} />);
  return processColor(StyleSheet.flatten(screen.getByTestId('view').props.style).backgroundColor);
}

beforeEach(() => {
  setupAllComponents();
  injectData(stylesheet);
});

it('gives every class in src/ an effect on the phone', () => {
  const usages = listClassNames(hasNativeEffect);

  expect(usages).toContainEqual({className: 'bg-success/12', filePath: 'src/theme/tones.ts'});
  expect(usages.filter(({className}) => !hasNativeEffect(className))).toEqual([]);
});

// NativeWind remounts a component that gains such a class after its first render.
it('uses no class that sets a variable, an animation or a container', () => {
  const remountingRules = Object.entries(stylesheet.rules ?? {}).filter(
    ([, ruleSet]) => ruleSet.variables || ruleSet.animation || ruleSet.container,
  );

  expect(remountingRules).toEqual([]);
});

it('changes the background of an open Screen on a palette switch', async () => {
  act(() => colorScheme.set('light'));
  await renderApp({tab: 'CartTab'});

  await act(async () => colorScheme.set('dark'));

  const avoidingView = screen.UNSAFE_getByType(KeyboardAvoidingView);
  const hostView = avoidingView.find(node => typeof node.type === 'string');
  const {backgroundColor} = StyleSheet.flatten(hostView.props.style);
  expect(processColor(backgroundColor)).toBe(processColor(darkPalette.canvas));
});

describe.each([
  {scheme: 'light', palette: lightPalette, accentTintAlpha: '14'},
  {scheme: 'dark', palette: darkPalette, accentTintAlpha: '4D'},
] as const)('in the $scheme scheme', ({scheme, palette, accentTintAlpha}) => {
  beforeEach(() => act(() => colorScheme.set(scheme)));

  it.each(['canvas', 'surface', 'placeholder', 'accent'] as const)('resolves bg-%s', name => {
    expect(resolveBackgroundColor(`bg-${name}`)).toBe(processColor(palette[name]));
  });

  it.each(['success', 'warning', 'error'] as const)('resolves bg-%s/12', name => {
    expect(resolveBackgroundColor(`bg-${name}/12`)).toBe(processColor(`${palette[name]}1F`));
  });

  it('selects the accent tint with the dark: variant', () => {
    const expectedColor = processColor(palette.accent + accentTintAlpha);

    expect(resolveBackgroundColor(TINT_CLASSES['accent-text'])).toBe(expectedColor);
  });
});
