export const sheets = {
  errors: {},
};
