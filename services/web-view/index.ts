export interface WebViewServices {}
