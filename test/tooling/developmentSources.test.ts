import { findDevelopmentSources } from '../../scripts/developmentSources';

test.each(['/dev/index.tsx', '/test/fakeGbif/index.ts', '/benchmark/run.ts'])(
  'findDevelopmentSources reports %s',
  (source) => {
    expect(findDevelopmentSources(['/index.ts', '/src/App.tsx', source])).toEqual([source]);
  },
);

test('findDevelopmentSources ignores a dev directory inside a dependency', () => {
  expect(findDevelopmentSources(['/index.ts', '/node_modules/library/dev/index.js'])).toEqual([]);
});

test('findDevelopmentSources throws when paths do not start at the project root', () => {
  expect(() => findDevelopmentSources(['/project/index.ts', '/project/dev/index.tsx'])).toThrow(
    'the path format is not recognized',
  );
});
