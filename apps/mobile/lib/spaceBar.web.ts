// react-native-web lets the space bar press only buttons.
document.addEventListener('keydown', (event) => {
  const { key, target, repeat } = event;
  if (key !== ' ' || !(target instanceof HTMLElement)) return;
  if (!target.matches('[role=checkbox], [role=radio], [role=switch], [role=tab]')) return;
  event.preventDefault();
  if (!repeat) target.click();
});
