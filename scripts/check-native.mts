// Checks what can be checked of the phone builds without the platform SDKs.

import { checkBundles } from './native/check-bundles.mts';
import { checkProjects } from './native/check-projects.mts';

checkProjects();
checkBundles();
