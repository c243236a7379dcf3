import { randomUUID } from 'node:crypto';

/** An unsigned ID token, which the Admin SDK accepts only from the Auth emulator. */
function createIdToken(center, { uid, role }) {
  const { projectId } = center.firebaseApp.options;
  const issuedAtSeconds = Math.floor(Date.now() / 1000);
  const encodePart = part => Buffer.from(JSON.stringify(part)).toString('base64url');
  const claims = {
    iss: `https://securetoken.google.com/${projectId}`,
    aud: projectId,
    sub: uid,
    auth_time: issuedAtSeconds,
    iat: issuedAtSeconds,
    exp: issuedAtSeconds + 3600,
    role,
  };
  return `${encodePart({ alg: 'none', typ: 'JWT' })}.${encodePart(claims)}.`;
}

/** Omit `caller` to post signed out. */
export function postToMaterialFiles(center, caller, body, headers = {}) {
  return fetch(`${center.context.settings.PUBLIC_URL}/materialFiles`, {
    method: 'POST',
    body,
    headers: {
      ...(caller && { Authorization: `Bearer ${createIdToken(center, caller)}` }),
      ...headers,
    },
  });
}

/** Uploads a file as the app does. Resolves to its material id, the HTTP status and the refusal's details. */
export async function uploadFile(center, caller, { content = 'bum, bak', ...overrides }) {
  const fields = { id: randomUUID(), title: 'Song sheet', fileName: 'song.pdf', ...overrides };
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('content', new Blob([content]), 'file');
  const response = await postToMaterialFiles(center, caller, form);
  const details = response.ok ? {} : await response.json();
  return { id: fields.id, status: response.status, ...details };
}
