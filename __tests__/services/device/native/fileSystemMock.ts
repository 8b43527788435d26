/** An in-memory @dr.pogodin/react-native-fs with the behavior of its iOS module. */
export const contentByPath = new Map<string, Buffer>();

export const TemporaryDirectoryPath = '/app/tmp/';

function getPath(uri: string) {
  return uri.replace('file://', '');
}

export async function writeFile(uri: string, content: string, encoding: BufferEncoding) {
  contentByPath.set(getPath(uri), Buffer.from(content, encoding));
}

export async function exists(uri: string) {
  return contentByPath.has(getPath(uri));
}

export async function unlink(uri: string) {
  if (!contentByPath.delete(getPath(uri))) {
    throw new Error(`ENOENT: ${uri}`);
  }
}

export async function copyFile(sourceUri: string, targetUri: string) {
  if (await exists(targetUri)) {
    throw new Error(`EEXIST: ${targetUri}`);
  }
  contentByPath.set(getPath(targetUri), contentByPath.get(getPath(sourceUri)));
}

export async function readDir() {
  return [...contentByPath.keys()].map(path => ({ path, isFile: () => true }));
}
