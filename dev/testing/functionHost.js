/* global Deno */
// Runs in Deno: serves one Edge Function on a free loopback port, and prints where.
const bareBytes = Deno.memoryUsage().rss;
const { serve } = Deno;
// A hosted function has no threads.
delete globalThis.Worker;

Deno.serve = (handler) =>
  serve(
    {
      hostname: '127.0.0.1',
      port: 0,
      onListen: ({ port }) => console.log(JSON.stringify({ port, bareBytes })),
    },
    handler,
  );
await import(`../../supabase/functions/${Deno.args[0]}/index.js`);

// Standard input closes when the parent ends, however it ends.
await Deno.stdin.readable.pipeTo(new WritableStream());
Deno.exit();
