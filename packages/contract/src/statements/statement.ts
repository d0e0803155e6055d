export const statementLimits = { maxBytes: 20 * 1024 * 1024, maxRows: 100_000 } as const;

export const statementFormats = ['zengin_notice', 'zengin_statement', 'csv'] as const;
export type StatementFormat = (typeof statementFormats)[number];
