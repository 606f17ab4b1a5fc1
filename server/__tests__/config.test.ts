import { loadConfig } from "../config";
import { requireEncryption } from "../http/transport";

test("with no settings it listens on loopback, on SQLite, with the real translator", () => {
  expect(loadConfig({})).toMatchObject({
    host: "127.0.0.1",
    port: 4000,
    databaseUrl: null,
    translator: "models",
    metricsPort: null,
  });
});

test.each([
  ["PORT", "http"],
  ["PORT", "70000"],
  ["DATABASE_URL", "mysql://user:hunter2@db/chat"],
  ["TRANSLATOR", "google"],
  ["RATE_LIMIT_FACTOR", "0"],
  ["MODELS_URL", "no"],
  ["TLS_PROXY", "yes"],
  ["PUBLIC_URL", "chat.example.com"],
  ["TLS_CERT_FILE", "alone.pem"],
  ["SMTP_URL", "smtp://user:hunter2@mail"],
  ["TRANSLATION_MEMORY_MB", "1"],
])("a bad %s (%s) is named, without its value", (name, value) => {
  expect(() => loadConfig({ [name]: value })).toThrow(name);
  expect(() => loadConfig({ [name]: value })).not.toThrow("hunter2");
});

test("plain HTTP is allowed on loopback alone, and the refusal says how to get TLS", () => {
  const check = (env) => () => requireEncryption(loadConfig(env));
  for (const HOST of ["127.0.0.1", "localhost", "::1"]) expect(check({ HOST })).not.toThrow();
  for (const HOST of ["0.0.0.0", "::", "127.0.0.1.example.com"])
    expect(check({ HOST })).toThrow(/TLS_CERT_FILE[^]*TLS_PROXY/);
  expect(check({ HOST: "0.0.0.0", TLS_PROXY: "127.0.0.1, 127.1.0.0/16" })).not.toThrow();
  expect(check({ HOST: "0.0.0.0", TLS_CERT_FILE: "a", TLS_KEY_FILE: "b" })).not.toThrow();
});
