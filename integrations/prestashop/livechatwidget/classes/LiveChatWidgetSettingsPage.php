<?php

if (!defined('_PS_VERSION_')) {
    exit;
}

/** The module's Configure page in the back office. */
class LiveChatWidgetSettingsPage
{
    const EMAIL_FIELD = 'livechatwidget_email';

    private $context;
    private $strings;

    public function __construct(Context $context, array $strings)
    {
        $this->context = $context;
        $this->strings = array_map([__CLASS__, 'escape'], $strings);
    }

    public function handle()
    {
        LiveChatWidgetConnection::refresh();
        $content = LiveChatWidgetConnection::publicKey() ? $this->connected() : $this->form();

        return "<div class=\"panel\"><h3>Live Chat</h3>{$content}</div>";
    }

    private function connected()
    {
        $t = $this->strings;
        $inbox = self::escape(LiveChatWidgetConnection::serverUrl() . '/app/');
        $feed = self::escape(LiveChatWidgetConnection::feedUrl($this->context));

        return <<<HTML
<p class="alert alert-success">{$t['connected']}</p>
<p><a class="btn btn-primary" href="{$inbox}" target="_blank" rel="noopener">{$t['openInbox']}</a></p>
<label for="livechatwidget_feed">{$t['feed']}</label>
<input id="livechatwidget_feed" class="form-control" type="text" value="{$feed}" readonly>
HTML;
    }

    private function form()
    {
        $t = $this->strings;
        $field = self::EMAIL_FIELD;
        $typed = isset($_POST[$field]) && is_string($_POST[$field]) ? $_POST[$field] : null;
        $notice = $this->notice($typed === null ? null : LiveChatWidgetConnection::request($this->context, $typed));
        $email = self::escape($typed === null ? $this->context->employee->email : $typed);

        // With no action, the form goes back to this address and its back-office token.
        return <<<HTML
{$notice}
<p>{$t['intro']}</p>
<form method="post">
  <div class="form-group">
    <label for="{$field}">{$t['email']}</label>
    <input id="{$field}" name="{$field}" class="form-control" type="email" value="{$email}" required>
  </div>
  <button class="btn btn-primary">{$t['sendLink']}</button>
</form>
HTML;
    }

    private function notice($errorCode)
    {
        $t = $this->strings;
        if ($errorCode !== null) {
            $text = in_array($errorCode, ['invalid_input', 'rate_limited'], true) ? $t[$errorCode] : $t['failed'];

            return "<p class=\"alert alert-danger\" role=\"alert\">{$text}</p>";
        }

        return LiveChatWidgetConnection::isWaiting() ? "<p class=\"alert alert-info\">{$t['waiting']}</p>" : '';
    }

    private static function escape($text)
    {
        return htmlspecialchars($text, ENT_QUOTES, 'UTF-8');
    }
}
