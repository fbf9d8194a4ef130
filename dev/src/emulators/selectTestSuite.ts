// A setup file of Jest and Playwright.
import { selectSuite } from './selectSuite';

selectSuite('test');
