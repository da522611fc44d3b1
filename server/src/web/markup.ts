import escapeHtml from "escape-html";

/** HTML that is safe to send. Only this file makes it. */
class Markup {
  constructor(readonly text: string) {}
}
export type { Markup };

type Piece = Markup | string | number | false | null | undefined | Piece[];

function write(piece: Piece): string {
  if (piece instanceof Markup) return piece.text;
  if (Array.isArray(piece)) return piece.map(write).join("");
  return piece === false || piece == null ? "" : escapeHtml(String(piece));
}

/** A template tag that escapes everything put into it, except other markup. */
export const markup = (literals: TemplateStringsArray, ...pieces: Piece[]): Markup =>
  new Markup(String.raw({ raw: literals }, ...pieces.map(write)));

/** Data for search engines. It is not run, and with every `<` escaped no text in it can close its element. */
export const structuredData = (data: object): Markup =>
  new Markup(`<script type="application/ld+json">${JSON.stringify(data).replaceAll("<", "\\u003c")}</script>`);

/** HTML in the source is shown as text. Each `{{NAME}}` is replaced by its value, also as text. */
export async function fromMarkdown(source: string, values: Record<string, string>): Promise<Markup> {
  const { default: MarkdownIt } = await import("markdown-it");
  const html = new MarkdownIt({ html: false }).render(source);
  return new Markup(
    html.replace(/\{\{([A-Z_]+)\}\}/g, (placeholder, name: string) => write(values[name] ?? placeholder)),
  );
}
