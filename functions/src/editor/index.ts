export { closeReport } from './closeReport';
export { convertArticleBody } from './convertArticleBody';
export { listReports } from './listReports';
export { saveContent } from './saveContent';
