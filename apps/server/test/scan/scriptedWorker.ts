export default function runCommand(command: 'succeed' | 'hang' | 'crash') {
  if (command === 'crash') process.exit(1);
  if (command === 'hang') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  return 'done';
}
