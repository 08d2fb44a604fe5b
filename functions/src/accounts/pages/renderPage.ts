export interface PageContent {
  title: string;
  paragraphs: string[];
  action?: { label: string; url: string };
  footnote?: string;
}

/** The app's theme, inline and in a table because mail clients support little else. */
const STYLES = {
  body: 'margin:0;padding:32px 16px;background:#F4F4F2;color:#0B0B0B;font:17px/24px Inter,-apple-system,Segoe UI,Roboto,Arial,sans-serif',
  table: 'width:100%;max-width:480px;margin:0 auto;border-spacing:0',
  brand: 'padding:0 8px 16px;font-size:22px;font-weight:600;letter-spacing:-0.5px',
  card: 'padding:32px 24px;border-radius:24px;background:#FFFFFF',
  title: 'margin:0;font-size:28px;line-height:34px;font-weight:600;letter-spacing:-0.8px',
  paragraph: 'margin:16px 0 0;color:#5C5C5C',
  action:
    'display:block;margin-top:24px;padding:14px 20px;border-radius:26px;background:#0B0B0B;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none',
  footnote: 'padding:16px 8px 0;color:#5C5C5C;font-size:13px;line-height:18px',
};

/** Renders a web page or an e-mail. Nothing is escaped, so `content` must hold no text from a user. */
export function renderPage({ title, paragraphs, action, footnote = '' }: PageContent): string {
  return `<!doctype html>
<html lang="fr">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Cabot</title>
</head>
<body style="${STYLES.body}">
<table role="presentation" style="${STYLES.table}">
<tr><td style="${STYLES.brand}">Cabot</td></tr>
<tr><td style="${STYLES.card}">
<h1 style="${STYLES.title}">${title}</h1>
${paragraphs.map((paragraph) => `<p style="${STYLES.paragraph}">${paragraph}</p>`).join('\n')}
${action ? `<a href="${action.url}" style="${STYLES.action}">${action.label}</a>` : ''}
</td></tr>
<tr><td style="${STYLES.footnote}">${footnote}</td></tr>
</table>
</body>
</html>`;
}
