import { screen } from '@testing-library/react-native';
import { uniq } from 'es-toolkit';

import { compileNativeStyles } from '../../support/nativeStyles';
import { SCREEN_ROUTES } from '../../support/screenRoutes';

const { rules } = compileNativeStyles();

function getRenderedClassNames(): string[] {
  const classNames = screen.UNSAFE_root.findAll(() => true).flatMap(({ props }) =>
    `${props.className ?? ''} ${props.contentContainerClassName ?? ''}`.split(' '),
  );
  return uniq(classNames).filter((name) => name !== '' && !name.startsWith('web:'));
}

/** A class that sets a variable, such as `shadow`, remounts its view when it is added later. */
function isSupported(className: string): boolean {
  const rule = rules[className];
  return rule !== undefined && !rule.warnings?.length && !rule.variables;
}

test.each(Object.entries(SCREEN_ROUTES))(
  '%s uses only classes that compile to native styles',
  async (_name, openScreen) => {
    await openScreen();

    const classNames = getRenderedClassNames();
    expect(classNames).toContain('flex-1');
    expect(classNames.filter((className) => !isSupported(className))).toEqual([]);
  },
);
