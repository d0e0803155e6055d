module.exports = {
  forbidden: [
    { name: 'no-file-cycle', severity: 'error', from: {}, to: { circular: true } },
    {
      // An import that is not followed could hide a cycle.
      name: 'no-unresolved-alias',
      severity: 'error',
      from: {},
      to: { path: '^@/', couldNotResolve: true },
    },
    {
      name: 'shared-parts-know-no-area',
      severity: 'error',
      from: { path: '^(components/ui|lib|constants)/' },
      to: { path: '^(components/(?!ui/)|screens/|navigation/)' },
    },
  ],
  options: {
    exclude: 'node_modules|packages/|^dist/|^testing/|\\.test\\.tsx?$',
    tsConfig: { fileName: 'tsconfig.json' },
  },
};
