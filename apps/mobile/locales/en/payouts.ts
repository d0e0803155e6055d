export const payouts = {
  errors: {},
};
