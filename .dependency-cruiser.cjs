module.exports = {
  forbidden: [
    { name: 'no-file-cycle', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-module-cycle',
      severity: 'error',
      scope: 'folder',
      from: { path: '^(apps/server|packages/contract)/src/[^/]+$' },
      to: { circular: true },
    },
    {
      name: 'sandbox-stays-apart',
      severity: 'error',
      from: { path: '^apps/server/src/(?!(sandbox|cli)/)' },
      to: { path: '^apps/server/src/sandbox/' },
    },
  ],
  options: { exclude: 'node_modules|\\.test\\.ts$|/testing/', tsPreCompilationDeps: true },
};
