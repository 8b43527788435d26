// The dev server listens on loopback, which an Android device reaches only through adb.
import { execFileSync } from 'node:child_process';

const socket = `tcp:${process.env.PORT ?? 3000}`;

execFileSync('adb', ['reverse', socket, socket], { stdio: 'inherit' });
