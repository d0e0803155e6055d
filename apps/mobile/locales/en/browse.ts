export const browse = {
  errors: {},
};
