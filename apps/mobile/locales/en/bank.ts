export const bank = {
  errors: {},
};
