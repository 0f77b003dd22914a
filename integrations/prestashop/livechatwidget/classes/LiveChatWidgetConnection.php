<?php

if (!defined('_PS_VERSION_')) {
    exit;
}

/** The shop's tie to a site on the chat server. */
class LiveChatWidgetConnection
{
    const FEED_TOKEN = 'LIVECHATWIDGET_FEED_TOKEN';
    const ID = 'LIVECHATWIDGET_CONNECTION';
    const PUBLIC_KEY = 'LIVECHATWIDGET_PUBLIC_KEY';
    const TIMEOUT_SECONDS = 15;

    /** The server writes server.json into the zip that it hands out. */
    public static function serverUrl()
    {
        return json_decode(file_get_contents(__DIR__ . '/../server.json'))->url;
    }

    public static function publicKey()
    {
        return Configuration::get(self::PUBLIC_KEY);
    }

    public static function isWaiting()
    {
        return Configuration::get(self::ID) && !self::publicKey();
    }

    public static function createFeedToken()
    {
        $token = bin2hex(openssl_random_pseudo_bytes(24));

        return Configuration::updateGlobalValue(self::FEED_TOKEN, $token);
    }

    public static function isFeedToken($given)
    {
        $token = Configuration::getGlobalValue(self::FEED_TOKEN);

        return $token && is_string($given) && hash_equals($token, $given);
    }

    public static function feedUrl(Context $context)
    {
        return $context->link->getModuleLink(
            'livechatwidget',
            'feed',
            ['token' => Configuration::getGlobalValue(self::FEED_TOKEN)],
            true,
            (int) Configuration::get('PS_LANG_DEFAULT')
        );
    }

    /** Has the server email its link. Returns null, or else the code of what went wrong. */
    public static function request(Context $context, $email)
    {
        $answer = self::call('/prestashop/connections', [
            'id' => Configuration::get(self::ID) ?: null,
            'email' => $email,
            'language' => $context->language->locale,
            'name' => Configuration::get('PS_SHOP_NAME'),
            'feedUrl' => self::feedUrl($context),
        ]);
        if (!isset($answer['id'])) {
            return self::errorCode($answer);
        }
        self::save($answer['id'], '');

        return null;
    }

    /** Learns whether the owner has confirmed, or deleted the site. An outage changes nothing. */
    public static function refresh()
    {
        $id = Configuration::get(self::ID);
        if (!$id) {
            return;
        }
        $answer = self::call('/prestashop/connections/' . rawurlencode($id));
        if (isset($answer['publicKey'])) {
            self::save($id, $answer['publicKey']);
        } elseif (self::errorCode($answer) === 'not_found') {
            self::save('', '');
        }
    }

    public static function forget()
    {
        foreach ([self::FEED_TOKEN, self::ID, self::PUBLIC_KEY] as $name) {
            Configuration::deleteByName($name);
        }
    }

    private static function save($id, $publicKey)
    {
        Configuration::updateValue(self::ID, $id);
        Configuration::updateValue(self::PUBLIC_KEY, $publicKey);
    }

    private static function errorCode($answer)
    {
        return isset($answer['error']['code']) ? $answer['error']['code'] : 'unreachable';
    }

    /** The decoded answer, whatever its status, or null if none came. */
    private static function call($path, array $body = [])
    {
        $http = ['timeout' => self::TIMEOUT_SECONDS, 'ignore_errors' => true];
        if ($body) {
            $http['method'] = 'POST';
            $http['header'] = 'Content-Type: application/json';
            $http['content'] = json_encode($body);
        }
        $options = stream_context_create(['http' => $http]);

        return json_decode((string) @file_get_contents(self::serverUrl() . $path, false, $options), true);
    }
}
