async def test_privacy_page_links_to_account_deletion(browser):
    assert 'href="/delete-account"' in (await browser.get("/privacy")).text


async def test_privacy_page_lists_only_active_showrooms(browser, create_showroom):
    await create_showroom(name="Dzifa Osu")
    await create_showroom(name="Dzifa Tema", active=False)

    response = await browser.get("/privacy")

    assert "Dzifa Osu" in response.text
    assert "Dzifa Tema" not in response.text
