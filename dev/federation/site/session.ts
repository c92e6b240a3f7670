import { renderDocument, renderHiddenInput } from "./markup";

export type PageName = "rating-list" | "ranking-list" | "profile" | "event";

const COOKIE_NAMES = ["ASP.NET_SessionId", "__AntiXsrfToken", "ARRAffinity", "ARRAffinitySameSite"];

/** Holds `+`, `/` and `=`, so that a client that fails to form-encode it is refused. */
export function createStateToken(text: string): string {
  return `/wE+${Buffer.from(text).toString("base64url")}==`;
}

function getHiddenFields(pageName: PageName): [name: string, value: string][] {
  return [
    ["__VIEWSTATE", createStateToken(`view:${pageName}`)],
    ["__VIEWSTATEGENERATOR", "5E7A5E70"],
    ["__VIEWSTATEENCRYPTED", ""],
    ["__EVENTVALIDATION", createStateToken(`validation:${pageName}`)],
  ];
}

/** Renders an ASP.NET page: one form around `content`, with the hidden fields of `pageName`. */
export function renderFormPage(pageName: PageName, content: string): string {
  const inputs = getHiddenFields(pageName).map(([name, value]) => renderHiddenInput(name, value));
  return renderDocument("Tênis de mesa", `<form method="post">${inputs.join("")}${content}</form>`);
}

export function hasHiddenFields(form: URLSearchParams, pageName: PageName): boolean {
  return getHiddenFields(pageName).every(([name, value]) => form.get(name) === value);
}

/** The cookies that the site currently accepts. */
export class SessionCookies {
  #generation = 1;

  /** Invalidates every cookie handed out so far. */
  expireAll(): void {
    this.#generation += 1;
  }

  isAccepted(request: Request): boolean {
    const sentCookies = request.headers.get("Cookie")?.split(/;\s*/) ?? [];
    return this.#listCookies().every((cookie) => sentCookies.includes(cookie));
  }

  addToReply(reply: Response): void {
    for (const cookie of this.#listCookies()) {
      reply.headers.append("Set-Cookie", `${cookie}; Path=/; HttpOnly`);
    }
  }

  #listCookies(): string[] {
    return COOKIE_NAMES.map((name) => `${name}=generation${this.#generation}`);
  }
}
