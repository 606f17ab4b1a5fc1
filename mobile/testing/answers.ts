import { AxiosError, type InternalAxiosRequestConfig } from "axios";
import { api } from "@/services/api";

type Answer = [status: number, body?: unknown];
type Answers = Record<string, Answer | ((body: never) => Answer | Promise<Answer>)>;

/**
 * Gives canned answers, keyed like "POST /auth/login", to show how a screen takes them. Anything else finds the server
 * unreachable. Returns the requests as they are made.
 */
export function answerWith(
  answers: Answers,
): { call: string; body: unknown; config: InternalAxiosRequestConfig }[] {
  const requests: ReturnType<typeof answerWith> = [];
  api.defaults.adapter = async (config) => {
    const call = `${config.method?.toUpperCase()} ${config.url}`;
    const body = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
    requests.push({ call, body, config });
    const answer = answers[call];
    if (!answer) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    const [status, data] = typeof answer === "function" ? await answer(body as never) : answer;
    const response = { status, data, statusText: "", headers: {}, config };
    if (status >= 400)
      throw new AxiosError("Refused", AxiosError.ERR_BAD_REQUEST, config, undefined, response);
    return response;
  };
  return requests;
}

beforeEach(() => void answerWith({}));
