export interface ErrorBody {
  error: { code: string; message: string };
}

export interface Answer<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

type Call = <Body = ErrorBody>(path: string, body?: unknown) => Promise<Answer<Body>>;
export type ApiCaller = Record<"get" | "post" | "patch" | "delete", Call>;

/** Calls the API over HTTP. A body goes as JSON, or as multipart if it is FormData. */
export function apiCaller(url: string, token?: string): ApiCaller {
  function caller(method: string): Call {
    return async <Body>(path: string, body?: unknown) => {
      const isJson = body !== undefined && !(body instanceof FormData);
      const response = await fetch(url + path, {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(isJson && { "content-type": "application/json" }),
        },
        body: isJson ? JSON.stringify(body) : body,
      });
      const text = await response.text();
      const parsed = (text ? JSON.parse(text) : undefined) as Body;
      return { status: response.status, headers: response.headers, body: parsed };
    };
  }
  return {
    get: caller("GET"),
    post: caller("POST"),
    patch: caller("PATCH"),
    delete: caller("DELETE"),
  };
}

/** An answer in brief: "200", or "400 wrong_code". */
export function outcomeOf({ status, body }: Pick<Answer<unknown>, "status" | "body">): string {
  return status < 400 ? String(status) : `${status} ${(body as ErrorBody).error.code}`;
}
