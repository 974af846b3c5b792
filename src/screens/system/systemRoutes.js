import { AboutScreen } from '../about/AboutScreen';
import { LicenseScreen } from '../about/LicenseScreen';
import { LicensesScreen } from '../about/LicensesScreen';
import { LinkProblemScreen } from './LinkProblemScreen';

export const systemRoutes = [
  { name: 'LinkProblem', component: LinkProblemScreen },
  { name: 'About', component: AboutScreen },
  { name: 'Licenses', component: LicensesScreen },
  { name: 'License', component: LicenseScreen },
];
