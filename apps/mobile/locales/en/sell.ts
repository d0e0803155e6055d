export const sell = {
  errors: {},
};
