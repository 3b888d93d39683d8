const STYLES = `
@page { size: letter; margin: 0.5in; }
* { box-sizing: border-box; margin: 0; }
body {
  font: 10.5px/14px -apple-system, Roboto, Helvetica, Arial, sans-serif;
  color: #0d1520;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
header { display: flex; justify-content: space-between; align-items: flex-end; gap: 24px; }
header p { flex: none; text-align: right; font-size: 12px; line-height: 17px; }
h1 { font-size: 22px; line-height: 28px; letter-spacing: -0.5px; }
h2, .overline { font-size: 9px; font-weight: 700; letter-spacing: 0.8px; text-transform: uppercase; }
h2, header .overline { color: #6437d6; }
h2 { padding-bottom: 3px; border-bottom: 1px solid #0d1520; break-after: avoid; }
dt, small, footer, figcaption, .secondary { color: #4f5d6e; }
.overview { display: flex; gap: 8px; margin-top: 12px; }
.overview figure { flex: 0 0 75%; border: 1px solid #d5dbe3; border-radius: 8px; }
.metrics { flex: 1; display: flex; flex-wrap: wrap; gap: 8px; }
.metric { flex: 1 0 130px; display: grid; align-content: center; padding: 8px 14px; border-radius: 8px; background: #f2f4f7; }
.metric strong { font-size: 19px; line-height: 24px; }
.metric small { font-size: 10.5px; }
figure { break-inside: avoid; }
figure > svg { display: block; width: 100%; }
svg text { font-size: 9px; fill: #4f5d6e; }
.profile { margin-top: 10px; }
.line { fill: none; stroke: #6437d6; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
figcaption { display: flex; justify-content: center; flex-wrap: wrap; gap: 0 10px; padding: 5px; border-top: 1px solid #d5dbe3; font-size: 9px; }
figcaption svg { width: 14px; height: 14px; vertical-align: -4px; }
.columns { display: flex; gap: 24px; }
.columns > div { flex: 1; min-width: 0; }
section { padding-top: 10px; }
dl > div { display: flex; padding: 2px 0; border-bottom: 1px solid #e9edf2; }
dl > div:last-child { border: 0; }
dt { flex: 0 0 104px; }
dd { min-width: 0; white-space: pre-wrap; overflow-wrap: break-word; }
footer { margin-top: 10px; padding-top: 6px; border-top: 1px solid #d5dbe3; font-size: 9px; line-height: 12px; break-inside: avoid; }
`;

const SECTION = `
<section>
  <h2>{{title}}</h2>
  <dl>{{#fields}}<div><dt>{{label}}</dt><dd>{{value}}</dd></div>{{/fields}}</dl>
</section>`;

const PLOT = `
<figure>
  <svg viewBox="0 0 {{width}} {{height}}" role="img" aria-label="Track plot">
    <defs>
      <circle id="center" r="6" fill="#1e88ff" stroke="#fff" stroke-width="2"/>
      <path id="operator" d="M0 -9L9 0L0 9L-9 0Z" fill="#b8400c" stroke="#fff" stroke-width="1.5"/>
      <g id="airport"><circle r="7" fill="#b0226e"/><path d="M-3.5 3.5l7 -7" stroke="#fff" stroke-width="2"/></g>
      <circle id="first" r="3.2" fill="#fff" stroke="#6437d6" stroke-width="1.8"/>
      <rect id="last" x="-4.5" y="-4.5" width="9" height="9" fill="#6437d6" stroke="#fff"/>
      <g id="target"><circle r="7" fill="#fff" stroke="#0d1520" stroke-width="1.8"/><circle r="3" fill="#0d1520"/></g>
    </defs>
    <path d="{{gridPath}}" stroke="#e9edf2"/>
    <path class="line" d="{{path}}"/>
    {{#symbols}}<use href="#{{symbolId}}" transform="translate({{translation}})"/>{{/symbols}}
    <g transform="translate(14 {{height}})">
      <path d="M0 -16v4h{{scaleWidth}}v-4" fill="none" stroke="#0d1520"/>
      <text x="4" y="-17">{{scaleLabel}}</text>
    </g>
    <g transform="translate({{width}} 0)">
      <path d="M-20 12l5 14l-5 -3l-5 3Z" fill="#0d1520"/>
      <text x="-20" y="37" text-anchor="middle">N</text>
    </g>
  </svg>
  <figcaption>
    {{#legend}}<span><svg viewBox="-10 -10 20 20"><use href="#{{symbolId}}"/></svg> {{label}}</span>{{/legend}}
  </figcaption>
</figure>`;

const PROFILE = `
<figure class="profile">
  <svg viewBox="0 0 720 76" role="img" aria-label="Height profile">
    <path d="{{areaPath}}" fill="#ece7fa"/>
    <g transform="translate(0 {{guideY}})">
      <path d="M0 0H720" stroke="#4f5d6e" stroke-width="0.7" stroke-dasharray="3 3"/>
      <text y="-4">{{guideLabel}}</text>
    </g>
    <path d="M0 62H720" stroke="#d5dbe3"/>
    <path class="line" d="{{linePath}}"/>
    <text y="74">{{startTime}}</text>
    <text x="720" y="74" text-anchor="end">{{endTime}}</text>
  </svg>
</figure>`;

/** A Mustache template. */
export const REPORT_TEMPLATE = `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <title>{{reportName}}: {{heading}}</title>
  <style>${STYLES}</style>
</head>
<body>
  <header>
    <div><div class="overline">{{reportName}}</div><h1>{{heading}}</h1></div>
    <p><strong>{{localTime}}</strong><br><span class="secondary">{{utcTime}}</span></p>
  </header>
  <div class="overview">
    {{#plot}}${PLOT}{{/plot}}
    <div class="metrics">
      {{#metrics}}
      <div class="metric">
        <div class="overline secondary">{{label}}</div>
        <div><strong>{{value}}</strong> <small>{{unit}}</small></div>
      </div>
      {{/metrics}}
    </div>
  </div>
  {{#profile}}${PROFILE}{{/profile}}
  <div class="columns">{{#columns}}<div>{{#sections}}${SECTION}{{/sections}}</div>{{/columns}}</div>
  {{#accounts}}${SECTION}{{/accounts}}
  <footer>
    <p><strong>{{sourceNotice}}</strong></p>
    <p>
      Airspace is listed only where its floor can be compared with a known height. Times of use and any
      authorization were not checked, so this report does not show that a rule was broken.
      Created {{createdAt}} with Drone Airspace Awareness.
    </p>
  </footer>
</body>
</html>`;
