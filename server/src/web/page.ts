import { WEB_APP_BASE } from "@peer-rental/core/links";

import { type Markup, markup } from "./markup.ts";

const STYLES = markup`
:root { color-scheme: light dark; --primary: #005ac2; --page: #fefbff; --card: #f1f3fc; --text: #1b1b1f; --muted: #575e71; --tag: #ffdf9a }
@media screen and (prefers-color-scheme: dark) {
  :root { --primary: #adc6ff; --page: #121318; --card: #1e212b; --text: #e4e2e6; --muted: #bfc6dc; --tag: #5a4300 }
}
* { box-sizing: border-box }
body { margin: 0; font: 1rem/1.45 system-ui, Roboto, sans-serif; background: var(--page); color: var(--text); overflow-wrap: anywhere }
header { max-width: 62rem; margin: auto }
main, footer { max-width: 64rem; margin: auto; padding: 1rem }
h1 { margin: 0; font-size: 1.75rem; line-height: 1.2 }
h2 { margin: 1.5rem 0 .75rem; font-size: 1.1rem; color: var(--primary) }
a { color: var(--primary) }
.banner { display: block; width: 100%; aspect-ratio: 3; object-fit: cover; background: #005ac2 }
div.banner { max-height: 7rem }
@media (min-width: 64rem) { .banner { margin-top: 1rem; border-radius: 12px } }
.owner { display: flex; gap: 1rem; align-items: center }
.owner img { width: 4rem; height: 4rem; border-radius: 50%; object-fit: cover }
.bio { max-width: 42rem; white-space: pre-line }
.muted { color: var(--muted) }
.shelf { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(16rem, 100%), 1fr)); gap: .75rem; margin: 0; padding: 0; list-style: none }
.card { display: block; height: 100%; overflow: hidden; border-radius: 12px; background: var(--card); color: inherit; text-decoration: none; box-shadow: 0 1px 3px #0004 }
.card img { display: block; width: 100%; aspect-ratio: 3 / 2; object-fit: cover }
.card div { display: grid; gap: .25rem; justify-items: start; padding: 1rem }
.action { color: var(--primary); font-weight: 600 }
.tag { padding: .15rem .6rem; border-radius: 8px; background: var(--tag); font-size: .875rem }
.button { display: inline-block; border: 0; font: inherit; cursor: pointer; margin-top: 1rem; padding: .7rem 1.5rem; border-radius: 2rem; background: var(--primary); color: var(--page); font-weight: 600; text-decoration: none }
.centred { padding-top: 3rem; text-align: center }
.prose { max-width: 44rem }
.prose blockquote { margin: 1rem 0; padding: .1rem 1rem; border-radius: 12px; background: var(--tag) }
.photos { display: flex; gap: .5rem; margin-bottom: 1rem; overflow-x: auto; scroll-snap-type: x mandatory }
.photos img { flex: none; width: 88%; aspect-ratio: 3 / 2; border-radius: 12px; object-fit: cover; background: var(--card); scroll-snap-align: start }
.photos img:only-child { width: 100% }
.price { margin: .25rem 0; font-size: 1.25rem; font-weight: 700 }
.code { width: min(100%, 26rem) }
`;

interface Preview {
  siteName: string;
  title: string;
  summary: string;
  origin: string;
  path: string;
  picture?: string | null;
}

/** What a search engine or a messaging app shows for a link to the page. */
export const linkPreview = ({ siteName, title, summary, origin, path, picture }: Preview): Markup => markup`
<meta name="description" content="${summary}">
<link rel="canonical" href="${origin}${path}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="${siteName}">
<meta property="og:title" content="${title}">
<meta property="og:description" content="${summary}">
<meta property="og:url" content="${origin}${path}">
${picture && markup`<meta property="og:image" content="${origin}${picture}"><meta name="twitter:card" content="summary_large_image">`}`;

/** The frame of every page that the server renders. */
export const page = (title: string, body: Markup, head?: Markup): string =>
  markup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="${WEB_APP_BASE}/favicon.ico">
<title>${title}</title>
${head}
<style>${STYLES}</style>
</head>
<body>${body}</body>
</html>`.text;
