<h2>Your Foothold code</h2>
<p style="font-size: 32px; font-weight: bold; letter-spacing: 6px">{{ .Token }}</p>
<p>Type it in the app within 15 minutes. If you did not ask for a code, ignore this message.</p>
