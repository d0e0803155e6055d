export { buildServer as setup } from '../../scripts/support/serverBuild';
