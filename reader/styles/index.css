@import './page.css';
@import './prose.css';
@import './highlights.css';
@import './media.css';
@import './transcript.css';
@import './pdf.css';
