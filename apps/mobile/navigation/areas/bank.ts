import { route } from '../route';

export const bankScreens = {
  OperatorStatements: route(
    'console/statements',
    () => import('@/screens/operator/OperatorStatementsScreen'),
    { access: 'operator' },
  ),
  OperatorSuspense: route(
    'console/suspense',
    () => import('@/screens/operator/OperatorSuspenseScreen'),
    { access: 'operator' },
  ),
  OperatorReversals: route(
    'console/reversals',
    () => import('@/screens/operator/OperatorReversalsScreen'),
    { access: 'operator' },
  ),
};
