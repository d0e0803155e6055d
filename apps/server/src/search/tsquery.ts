// Builds the text of a PostgreSQL `tsquery`. The empty string stands for no condition.

export const token = (text: string): string => `'${text.replace(/['\\]/g, '$&$&')}'`;

function join(parts: string[], operator: string): string {
  const distinct = [...new Set(parts)].filter(Boolean);
  return distinct.length > 1 ? `(${distinct.join(operator)})` : distinct.join('');
}

export const allOf = (parts: string[]): string => join(parts, '&');
export const anyOf = (parts: string[]): string => join(parts, '|');
