export const sellers = {
  errors: {},
};
