import { listDevelopmentFiles, listPackageSizes } from './bundleContents';

describe('listDevelopmentFiles', () => {
  it.each([
    'dev/FakePushGateway.ts',
    'dev/samples/messages.json',
    'node_modules/react-native-web/dist/index.js',
    'node_modules/library/node_modules/react-native-web/dist/index.js',
  ])('reports %s', path => {
    expect(listDevelopmentFiles([{ path, byteCount: 1 }])).toEqual([path]);
  });

  it.each([
    'src/services/deviceCapabilities.ts',
    'node_modules/library/dev/index.js',
    'node_modules/react-native-webview/index.js',
  ])('accepts %s', path => {
    expect(listDevelopmentFiles([{ path, byteCount: 1 }])).toEqual([]);
  });
});

describe('listPackageSizes', () => {
  it('sums the modules of each package, the largest first', () => {
    const sizes = listPackageSizes([
      { path: 'src/theme/colors.ts', byteCount: 25 },
      { path: 'node_modules/@scope/library/first.js', byteCount: 10 },
      { path: 'node_modules/@scope/library/second.js', byteCount: 20 },
      { path: 'node_modules/axios/index.js', byteCount: 5 },
    ]);

    expect(sizes).toEqual([
      { name: '@scope/library', byteCount: 30 },
      { name: 'src', byteCount: 25 },
      { name: 'axios', byteCount: 5 },
    ]);
  });
});
