export { fakeApi } from './fakeApi';
export { aUser, renderApp, setOnline } from './renderApp';
