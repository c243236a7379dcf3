export { playwrightConfig as default } from '../support/playwrightConfig';
